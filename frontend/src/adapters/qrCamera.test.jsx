import { fireEvent, render, screen } from '@testing-library/react-native';
import { qrCamera } from './qrCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test.each([
  ['Android', { data: 'delphi', raw: 'guide:delphi:5' }],
  ['iOS', { data: 'guide:delphi:5' }],
])('reports the exact payload of an %s event', (platform, event) => {
  const onScan = jest.fn();
  render(<qrCamera.Preview onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', event);

  expect(onScan).toHaveBeenCalledWith('guide:delphi:5');
});

test('lists the QR type, without which iOS reports nothing', () => {
  render(<qrCamera.Preview />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

test('turns the torch on', () => {
  render(<qrCamera.Preview isTorchOn />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
