import { useLanguage } from '../../contexts/LanguageContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { EDIT_RANGES } from '../../models/edit';
import { getCurrentEdit } from '../../models/editorState';
import { playLightHaptic } from '../../utils/haptics';
import { isolateLeftToRight } from '../../utils/isolateLeftToRight';
import EditSlider from './EditSlider';

/** Values nearer to zero snap to it, so that a finger can find the neutral position. */
const ZERO_SNAP_DISTANCE = 0.025;
const SIGN_SYMBOLS = { [-1]: '−', 0: '', 1: '+' };

function formatAdjustment(format, value) {
  const percent = Math.round(value * 100);
  return isolateLeftToRight(SIGN_SYMBOLS[Math.sign(percent)] + format.number(Math.abs(percent)));
}

/** `name` is 'brightness', 'contrast' or 'saturation'. */
export default function AdjustmentSlider({ store, name, ...sliderProps }) {
  const { format } = useLanguage();
  const value = useStoreValue(store, (state) => getCurrentEdit(state)[name]);

  function handleChange(sliderValue) {
    const newValue = Math.abs(sliderValue) < ZERO_SNAP_DISTANCE ? 0 : sliderValue;
    if (newValue === 0 && value !== 0) playLightHaptic();
    store.changeEdit({ [name]: newValue });
  }

  return (
    <EditSlider
      name={name}
      value={value}
      valueText={formatAdjustment(format, value)}
      range={EDIT_RANGES[name]}
      origin={0}
      onChange={handleChange}
      onReset={() => handleChange(0)}
      {...sliderProps}
    />
  );
}
