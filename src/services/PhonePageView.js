import { WebView } from 'react-native-webview';
import { palette } from '../styles/tokens.js';

/** Shows a document's HTML, fitted to the width and open to pinching. */
export function PhonePageView({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={{ backgroundColor: palette.fill }}
    />
  );
}
