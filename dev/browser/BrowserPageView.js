import { useState } from 'react';
import { View } from 'react-native';
import { SHEET_WIDTH } from '../../src/documents/paper.js';

export function BrowserPageView({ html, label }) {
  const [size, setSize] = useState(null);
  const scale = size && size.width / SHEET_WIDTH;
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={label}
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: 'absolute',
            width: SHEET_WIDTH,
            height: size.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}
