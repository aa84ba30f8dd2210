import { useState } from 'react';
import { useStore } from 'zustand';
import { INITIAL_CONTROL_STATE } from '../fakes/controlState';

const NETWORK_OPTIONS = { 'Wi-Fi': 'wifi', 'Mobile data': 'cellular', Offline: 'none' };
const PERMISSION_OPTIONS = { Granted: 'granted', Denied: 'denied', Blocked: 'blocked', Ask: 'undetermined' };
const PERMISSION_LABELS = { camera: 'Camera', location: 'Location', photos: 'Photos' };
const FREE_SPACE_OPTIONS = { Plenty: INITIAL_CONTROL_STATE.freeSpaceBytes, 'Almost full': 1000 };
const SWITCH_OPTIONS = { Off: false, On: true };
const LIVE_MAP_OPTIONS = { 'No key': 'unconfigured', Loads: 'available', Fails: 'failing' };
const POSITION_OPTIONS = {
  'No fix': null,
  Parthenon: { lat: 37.97165, lon: 23.7262, accuracy: 8 },
  Propylaia: { lat: 37.97172, lon: 23.72518, accuracy: 8 },
  Delphi: { lat: 38.48225, lon: 22.5013, accuracy: 8 },
  Approximate: { lat: 37.9716, lon: 23.7262, accuracy: 1500 },
};

export function ControlPanel({ devControls }) {
  const state = useStore(devControls.controls);
  const [payload, setPayload] = useState('guide:delphi:5');

  return (
    <aside className="panel">
      <h1>Meandros preview</h1>
      <p>The phone app in a browser. These controls stand in for the phone.</p>
      <Choice
        label="Network"
        options={NETWORK_OPTIONS}
        value={state.networkType}
        onChange={devControls.setNetworkType}
      />
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          options={PERMISSION_OPTIONS}
          value={state.permissions[name]}
          onChange={(status) => devControls.setPermission(name, status)}
        />
      ))}
      <Choice
        label="Location service"
        options={SWITCH_OPTIONS}
        value={state.isLocationEnabled}
        onChange={devControls.setLocationEnabled}
      />
      <Choice label="Live map" options={LIVE_MAP_OPTIONS} value={state.liveMap} onChange={devControls.setLiveMap} />
      <Choice label="Position" options={POSITION_OPTIONS} value={state.position} onChange={devControls.setPosition} />
      <Choice
        label="Storage"
        options={FREE_SPACE_OPTIONS}
        value={state.freeSpaceBytes}
        onChange={devControls.setFreeSpaceBytes}
      />
      <Choice
        label="Screen reader"
        options={SWITCH_OPTIONS}
        value={state.isScreenReaderEnabled}
        onChange={devControls.setScreenReaderEnabled}
      />
      <Field label="QR code">
        <input aria-label="QR payload" value={payload} onChange={(event) => setPayload(event.target.value)} />
        <button onClick={() => devControls.scanQrCode(payload)}>Show to the scanner</button>
      </Field>
      <Field label="App">
        <button onClick={devControls.resetApp}>Reset to a fresh install</button>
      </Field>
    </aside>
  );
}

function Choice({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <button
          key={optionLabel}
          aria-pressed={JSON.stringify(optionValue) === JSON.stringify(value)}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </Field>
  );
}

function Field({ label, children }) {
  return (
    <div role="group" aria-label={label} className="field">
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}
