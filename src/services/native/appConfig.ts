import Constants from 'expo-constants';
import * as v from 'valibot';

const requiredString = v.pipe(v.string(), v.nonEmpty());

const appConfigSchema = v.object({
  termsUrl: requiredString,
  privacyUrl: requiredString,
  adBannerUnitIds: v.object({ ios: requiredString, android: requiredString }),
});

export type AppConfig = v.InferOutput<typeof appConfigSchema>;

/** Reads the `extra` values that app.config.ts embeds at build time. */
export function readAppConfig(): AppConfig {
  const result = v.safeParse(appConfigSchema, Constants.expoConfig?.extra);
  if (!result.success) {
    throw new Error(`Invalid expoConfig.extra:\n${v.summarize(result.issues)}`);
  }
  return result.output;
}
