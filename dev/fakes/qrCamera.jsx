import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { CameraScene } from './CameraScene';
import { createFakePermission } from './permissions';

const FRAME_INTERVAL_MS = 50;
const FRAME_COUNT = 12;
const MAX_WAIT_FOR_CAMERA_MS = 15_000;
// Showing the same sign again starts with taking it out of view.
const OUT_OF_VIEW_MS = 1200;

/** Holds a QR code in front of the fake camera, which may open a moment later. */
export function showQrCode(controls, payload) {
  controls.setState({ qrCode: { payload, shownAt: Date.now() } });
}

export function createFakeQrCamera({ controls }) {
  function Preview({ isTorchOn, onScan }) {
    const qrCode = useStore(controls, (state) => state.qrCode);
    const lastPayloadRef = useRef(null);
    const reportFrame = useEffectEvent(onScan);

    useEffect(() => {
      if (!qrCode || Date.now() - qrCode.shownAt > MAX_WAIT_FOR_CAMERA_MS) return undefined;
      const delayMs = lastPayloadRef.current === qrCode.payload ? OUT_OF_VIEW_MS : 0;
      lastPayloadRef.current = qrCode.payload;
      const timers = Array.from({ length: FRAME_COUNT }, (_, index) =>
        setTimeout(() => reportFrame(qrCode.payload), delayMs + index * FRAME_INTERVAL_MS),
      );
      return () => {
        timers.forEach(clearTimeout);
        if (controls.getState().qrCode === qrCode) controls.setState({ qrCode: null });
      };
    }, [qrCode]);

    return <CameraScene isLit={isTorchOn} />;
  }

  return { ...createFakePermission(controls, 'camera'), Preview };
}
