import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withMainApplication,
} from 'expo/config-plugins';

const IMPORTS = [
  'com.facebook.react.modules.network.OkHttpClientProvider',
  'com.facebook.react.modules.websocket.WebSocketModule',
  'java.util.concurrent.TimeUnit',
];

// Without a context, the builder has no disk cache. Socket.IO has its own heartbeat.
const CLIENT_SETUP = `    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder().pingInterval(15, TimeUnit.SECONDS).build()
    }
    WebSocketModule.setCustomClientBuilder { it.pingInterval(0, TimeUnit.SECONDS) }`;

/**
 * React Native's OkHttp client has no read timeout, so a dead HTTP/2 connection stays in its pool
 * and fails every later request. An unanswered ping closes that connection.
 */
const withConnectionPing: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'connection-ping',
      comment: '//',
      src: AndroidConfig.CodeMod.addImports(modConfig.modResults.contents, IMPORTS, false),
      newSrc: CLIENT_SETUP,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
    }).contents;
    return modConfig;
  });

export default withConnectionPing;
