import { useRef } from 'react';
import { useStore } from 'zustand';
import { systemSheetStore } from './systemSheetStore';

export function SystemSheet() {
  const sheet = useStore(systemSheetStore, (state) => state.sheet);
  const previewFrame = useRef<HTMLIFrameElement>(null);
  if (!sheet) return null;
  return (
    <div className="system-sheet-scrim">
      <section role="dialog" aria-modal aria-label={sheet.title} className="system-sheet">
        <h2>
          {sheet.title} <small>Stand-in</small>
        </h2>
        {Object.entries(sheet.fields ?? {}).map(([name, value]) => (
          <p key={name}>
            <b>{name}:</b> {value}
          </p>
        ))}
        {sheet.text && <pre tabIndex={0}>{sheet.text}</pre>}
        {sheet.html && (
          <div className="page-preview">
            <iframe
              ref={previewFrame}
              title="PDF preview"
              sandbox="allow-same-origin allow-modals"
              srcDoc={sheet.html}
            />
          </div>
        )}
        <div className="buttons">
          {sheet.html && (
            <button onClick={() => previewFrame.current?.contentWindow?.print()}>
              Print or save as PDF
            </button>
          )}
          {sheet.confirmLabel && (
            <button onClick={() => sheet.close(true)}>{sheet.confirmLabel}</button>
          )}
          <button onClick={() => sheet.close(false)}>Close</button>
        </div>
      </section>
    </div>
  );
}
