import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export async function requestCameraPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export function QrCamera({ onCode, onError }) {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
