import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Makes an iOS release write a source map, as an Android release does by default. Without one,
 * Hermes keeps its debug information in the shipped bundle.
 */
export const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const sourceMapPath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return projectConfig;
  });
