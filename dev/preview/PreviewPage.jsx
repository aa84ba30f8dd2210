import { useEffect, useRef, useState } from 'react';
import { ControlPanel } from './ControlPanel';
import './preview.css';

const POLL_INTERVAL_MS = 200;

/** Gives the app in the frame a phone's safe area. A desktop browser reports 0 for env(safe-area-inset-*). */
export function applyPhoneInsets() {
  document.body.classList.add('framed');
}

export function PreviewPage() {
  const frameRef = useRef(null);
  const [devControls, setDevControls] = useState(null);

  // The app replaces devControls on every reload of the frame.
  useEffect(() => {
    const timer = setInterval(() => {
      window.devControls = frameRef.current.contentWindow.devControls;
      setDevControls(window.devControls);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="preview">
      <div className="phone">
        <iframe ref={frameRef} title="Meandros" src={window.location.href} allow="autoplay" />
        <div className="phone-island" />
        <div className="phone-home-bar" />
      </div>
      {devControls && <ControlPanel devControls={devControls} />}
    </main>
  );
}
