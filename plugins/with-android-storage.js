const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB, about 110 matches. This is a ceiling: it reserves no room.
const key = 'AsyncStorage_db_size_in_MB';
const value = '1024';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value },
    ];
    return gradle;
  });
