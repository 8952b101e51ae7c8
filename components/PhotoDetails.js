import { useLanguage } from '../contexts/LanguageContext';
import { isolateLeftToRight } from '../utils/isolateLeftToRight';
import Card from './Card';
import DetailRow from './DetailRow';

/** Longer exposures read better as decimals than as fractions. */
const LONGEST_FRACTIONAL_SHUTTER_SECONDS = 0.3;

function formatShutter(format, seconds) {
  return seconds < LONGEST_FRACTIONAL_SHUTTER_SECONDS
    ? isolateLeftToRight(`1/${Math.round(1 / seconds)}`)
    : format.number(seconds, { maximumFractionDigits: 1 });
}

/** The facts known about a photo. Exposure details exist only once it is imported. */
export default function PhotoDetails({ photo, sizeBytes = photo.sizeBytes, style }) {
  const { t, format } = useLanguage();
  const { iso, shutterSeconds, focalLengthMm } = photo.info ?? {};
  const details = {
    taken: photo.capturedAt && format.dateTime(photo.capturedAt),
    camera: t(`cameraModels.${photo.model}`),
    iso: iso && format.number(iso, { useGrouping: false, maximumFractionDigits: 0 }),
    shutter:
      shutterSeconds && t('photoInfo.seconds', { value: formatShutter(format, shutterSeconds) }),
    focalLength:
      focalLengthMm &&
      t('photoInfo.millimetres', {
        value: format.number(focalLengthMm, { maximumFractionDigits: 1 }),
      }),
    size: sizeBytes && format.bytes(sizeBytes),
  };

  return (
    <Card style={style}>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow key={name} label={t(`photoInfo.${name}`)} value={value} />
        ))}
    </Card>
  );
}
