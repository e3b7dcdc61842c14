import { type ComponentType, type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { FailureKind } from '@/api/common/api-error';
import { reloadIfOutdated } from '@/services/app-cache';
import { reportError } from '@/services/crash-reporting';

import { ContentColumn } from './content-column';
import { ErrorState } from './error-state';
import { SkeletonList } from './skeleton-list';

/** Expo's loader does not export the class. */
function isDownloadError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AsyncRequireError';
}

function InlineFrame({ children }: { children: ReactNode }): ReactElement {
  return <ContentColumn className="py-4">{children}</ContentColumn>;
}

/**
 * Defers a component's code until its first render; on the web that code is a separate download. Unlike
 * `React.lazy`, a failed download can be retried. `Frame` surrounds the loading and failure states.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  Frame: ComponentType<{ children: ReactNode }> = InlineFrame
): ComponentType<Props> {
  let LoadedComponent: ComponentType<Props> | undefined;

  return function LazyComponent(props: Props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | FailureKind>(LoadedComponent ? 'loaded' : 'loading');

    useEffect(() => {
      if (status !== 'loading') return;
      loadComponent().then(
        (component) => {
          LoadedComponent = component;
          setStatus('loaded');
        },
        (error: unknown) => {
          if (isDownloadError(error)) {
            setStatus('offline');
            // A new release removes the previous one's chunks from the server.
            void reloadIfOutdated();
          } else {
            setStatus('error');
            reportError(error);
          }
        }
      );
    }, [status]);

    if (LoadedComponent) return <LoadedComponent {...props} />;
    return (
      <Frame>
        {status === 'offline' || status === 'error' ? (
          <ErrorState failure={status} onRetry={() => setStatus('loading')} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </Frame>
    );
  };
}
