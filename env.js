const { z } = require('zod/v3');

function createOptionalSetting(schema) {
  return z.preprocess((value) => value || undefined, schema.optional());
}

const buildSettingsSchema = z.object({
  PUBLIC_URL: createOptionalSetting(
    z
      .string()
      .trim()
      .url()
      .regex(/^https?:\/\//i, 'Expected an http or https URL')
      .transform((url) => new URL(url).origin)
  ),
  GOOGLE_MAPS_API_KEY: createOptionalSetting(z.string()),
  SENTRY_DSN: createOptionalSetting(z.string().url()),
});

/** Validates the app's build settings. `requiresPublicUrl` is true for a phone release, which has no origin of its own. */
function readBuildSettings({ requiresPublicUrl }) {
  const result = buildSettingsSchema.safeParse(process.env);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid build settings:\n${problems.join('\n')}`);
  }
  if (requiresPublicUrl && !result.data.PUBLIC_URL) {
    throw new Error(
      'PUBLIC_URL is required for a phone build. Set it to the server address, such as https://village.example.'
    );
  }
  return result.data;
}

module.exports = { readBuildSettings };
