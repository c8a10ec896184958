// Left alone, expo-camera fetches its decoder from a CDN.
import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
