import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { toPermissionStatus } from './toPermissionStatus';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Fills its parent. onScan receives the payload on every frame that holds a QR code. */
function Preview({ isTorchOn, onScan, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android, data is a display value and raw is the exact payload.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const qrCamera = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Preview,
};
