import { useLanguage } from '../../contexts/LanguageContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { EDIT_RANGES } from '../../models/edit';
import { getCurrentEdit, getShownFocus } from '../../models/editorState';
import { spacing } from '../../theme';
import { clamp } from '../../utils/clamp';
import { isolateLeftToRight } from '../../utils/isolateLeftToRight';
import DepthHistogram from './DepthHistogram';
import EditSlider from './EditSlider';

function formatFNumber(format, fNumber) {
  const maximumFractionDigits = fNumber < 10 ? 1 : 0;
  return isolateLeftToRight(`f/${format.number(fNumber, { maximumFractionDigits })}`);
}

/** The focus and aperture sliders, disabled while `renderer` is null. */
export default function FocusControls({ store, renderer }) {
  const { t, format } = useLanguage();
  const focus = useStoreValue(store, getShownFocus);
  const aperture = useStoreValue(store, (state) => getCurrentEdit(state).aperture);
  const summary = renderer?.getDepthSummary();
  const focusRange = summary?.focusRange ?? EDIT_RANGES.focus;
  const focusFraction = clamp((focus - focusRange.min) / (focusRange.max - focusRange.min), 0, 1);

  const getSliderProps = (name) => ({
    name,
    isDisabled: !renderer,
    onChange: (value) => store.changeEdit({ [name]: value }),
    onReset: () => store.changeEdit({ [name]: store.getState().defaultEdit[name] }),
  });

  return (
    <>
      <EditSlider
        {...getSliderProps('focus')}
        value={focus}
        valueText={t('editor.nearFar')}
        spokenValue={format.percent(focusFraction)}
        range={focusRange}
        headroom={spacing.xxl + spacing.xs}
      >
        {summary && (
          <DepthHistogram
            summary={summary}
            sharpRange={renderer.getSharpFocusRange({ focus, aperture })}
          />
        )}
      </EditSlider>
      <EditSlider
        {...getSliderProps('aperture')}
        value={aperture}
        valueText={renderer ? formatFNumber(format, renderer.getFNumber(aperture)) : ''}
        range={EDIT_RANGES.aperture}
        origin={0}
      />
    </>
  );
}
