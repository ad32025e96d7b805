import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * With the template's singleTask, reopening the app from its icon closes every activity above
 * MainActivity. That cancels a Play purchase which the user left to approve in a banking app.
 */
const withSingleTopLaunchMode: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    mainActivity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });

export default withSingleTopLaunchMode;
