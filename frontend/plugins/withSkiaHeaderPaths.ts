import { CodeGenerator, type ConfigPlugin, withPodfile } from 'expo/config-plugins';

const HEADER_PATHS = ['api', 'api/third_party', 'jsi', 'rnskia', 'skia', 'utils']
  .map((directory) => `"$(PODS_TARGET_SRCROOT)/cpp/${directory}"`)
  .join(' ');

const POST_INSTALL_STEP = `    skia_target = installer.pods_project.targets.find { |target| target.name == 'react-native-skia' }
    skia_target&.build_configurations&.each do |configuration|
      paths = configuration.build_settings['HEADER_SEARCH_PATHS'] || '$(inherited)'
      configuration.build_settings['HEADER_SEARCH_PATHS'] = [*paths, '${HEADER_PATHS}'].join(' ')
    end`;

/**
 * Built from source with useFrameworks, Skia 2.6.2 does not find its own headers:
 * https://github.com/Shopify/react-native-skia/issues/3839
 */
const withSkiaHeaderPaths: ConfigPlugin = (config) =>
  withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'skia-header-paths',
      comment: '#',
      src: modConfig.modResults.contents,
      newSrc: POST_INSTALL_STEP,
      anchor: /post_install do \|installer\|/,
      offset: 1,
    }).contents;
    return modConfig;
  });

export default withSkiaHeaderPaths;
