import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises AsyncStorage's total size on Android. The default of 6 MB holds about 600 jobs. */
const withAsyncStorageLimit: ConfigPlugin<{ limitMb: number }> = (config, { limitMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(limitMb),
    );
    return gradleConfig;
  });

export default withAsyncStorageLimit;
