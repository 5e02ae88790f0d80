import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** 10,000 points with notes of 2,000 four-byte characters need about 85 MB. */
const DATABASE_SIZE_MB = 200;

/** Raises the cap on AsyncStorage's Android database, which is 6 MB by default. */
const withStorageCapacity: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withStorageCapacity;
