// Imported by the generated service worker. push/device-notifications.web.ts receives the message.

async function openNotificationTarget(target) {
  const windowClients = await self.clients.matchAll({ type: 'window' });
  // Public pages under /c/ share the origin but do not run the app.
  const appClient = windowClients.find((client) => !new URL(client.url).pathname.startsWith('/c/'));
  const client = appClient ?? (await self.clients.openWindow(target ? `/${target.kind}/${target.itemId}` : '/'));
  client?.postMessage({ notificationTarget: target });
  await appClient?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotificationTarget(event.notification.data));
});
