import { MAX_NOTES_CHARACTERS } from '@preread/core/notes';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { useStores } from '@/hooks';
import { navigationRef } from '@/navigation/navigationRef';
import { padNotes, SAMPLE_NOTES, type SampleNotes } from '../samples';
import { simulateAppSwitch } from '../services/browserSystem';
import { SWITCH_NAMES, SWITCHES, type SwitchName } from '../switches';
import { switchStore } from '../switchStore';

const RULE_ENGINE_DESCRIPTION =
  "Rule-based stand-in, not a language model. It sorts your own sentences under the headings. It can't translate, so a memo keeps the language of its notes.";

interface DevPanelProps {
  modelUrl: string | undefined;
  onSimulateCall(): void;
}

export function DevPanel({ modelUrl, onSimulateCall }: DevPanelProps) {
  const stores = useStores();
  const switchValues = useStore(switchStore);

  function openSample({ notes, formatKey, language }: SampleNotes) {
    const library = stores.library.getState();
    const memoId = library.createDraft();
    library.updateNotes(memoId, notes);
    library.setFormat(memoId, formatKey);
    library.setLanguage(memoId, language);
    navigationRef.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Notes', params: { memoId } }],
    });
  }

  function openLongSample() {
    const [sample] = SAMPLE_NOTES;
    if (sample) openSample({ ...sample, notes: padNotes(sample.notes, MAX_NOTES_CHARACTERS, 1) });
  }

  function setSwitch(name: SwitchName, value: string) {
    switchStore.setState({ [name]: value });
    void stores.model.getState().refreshStatus();
  }

  return createPortal(
    <aside aria-label="Dev panel" className="dev-panel">
      <h2>Engine</h2>
      <p>
        {modelUrl
          ? `The model server at ${modelUrl}. The model switches have no effect.`
          : RULE_ENGINE_DESCRIPTION}
      </p>
      <h2>Sample notes</h2>
      <div className="buttons">
        {SAMPLE_NOTES.map((sample) => (
          <button key={sample.name} onClick={() => openSample(sample)}>
            {sample.name}
          </button>
        ))}
        <button onClick={openLongSample}>40,000 characters</button>
      </div>
      <h2>Stand-ins</h2>
      {SWITCH_NAMES.map((name) => (
        <label key={name}>
          {SWITCHES[name].label}
          <select
            value={switchValues[name]}
            onChange={(event) => setSwitch(name, event.target.value)}
          >
            {SWITCHES[name].options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <div className="buttons">
        <button onClick={simulateAppSwitch}>Leave and return</button>
        <button onClick={onSimulateCall}>Incoming call</button>
      </div>
    </aside>,
    document.body,
  );
}
