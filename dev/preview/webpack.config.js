const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const {API_PORT = 8000, PREVIEW_PORT = 8080, PREVIEW_API_URL = `http://127.0.0.1:${API_PORT}`} = process.env;

module.exports = (environment, {mode = 'development'}) => ({
  mode,
  entry: path.join(__dirname, 'index.js'),
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(ROOT_DIRECTORY, '.cache/webpack'),
    buildDependencies: {config: [__filename]},
  },
  devtool: mode === 'development' && 'eval-cheap-module-source-map',
  // The preview is never shipped, so build time matters and size does not.
  optimization: {minimize: false, concatenateModules: false},
  performance: false,
  stats: 'errors-only',
  resolve: {alias: {'react-native$': 'react-native-web'}, extensions: ['.web.js', '.js', '.json']},
  module: {
    rules: [
      {test: /\.js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
      {
        test: /\.js$/,
        include: ['js', 'dev', 'node_modules/react-native-qrcode-svg'].map((name) => path.join(ROOT_DIRECTORY, name)),
        loader: 'babel-loader',
        options: {
          configFile: false,
          presets: [['module:@react-native/babel-preset', {disableImportExportTransform: true}]],
        },
      },
      {test: /\.(png|ttf)$/, type: 'asset/inline'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: path.join(__dirname, 'index.html')}),
    new DefinePlugin({
      __DEV__: mode === 'development',
      'process.env.PREVIEW_API_URL': JSON.stringify(PREVIEW_API_URL),
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    static: false,
    hot: false,
    ...(mode === 'development' ? {client: {overlay: false}} : {client: false, webSocketServer: false}),
  },
});
