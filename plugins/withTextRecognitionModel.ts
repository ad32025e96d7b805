import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const MODEL_METADATA = {
  'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
  'android:value': 'ocr',
  // expo-camera declares the same name with the value barcode_ui, which fails the manifest merge.
  'tools:replace': 'android:value',
};

/** Makes Play services download ML Kit's text model at install time instead of at the first scan. */
const withTextRecognitionModel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherMetadata = (application['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== MODEL_METADATA['android:name'],
    );
    application['meta-data'] = [...otherMetadata, { $: MODEL_METADATA }];
    return modConfig;
  });

export default withTextRecognitionModel;
