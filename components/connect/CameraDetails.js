import { useLanguage } from '../../contexts/LanguageContext';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Text from '../Text';

export default function CameraDetails({ model, batteryLevel }) {
  const { t, format } = useLanguage();
  return (
    <>
      <Card>
        <DetailRow label={t('connect.cameraLabel')} value={t(`cameraModels.${model}`)} />
        {batteryLevel !== null && (
          <DetailRow label={t('connect.batteryLabel')} value={format.percent(batteryLevel / 100)} />
        )}
      </Card>
      <Text variant="footnote" color="secondaryText">
        {t('connect.connectedDetail')}
      </Text>
    </>
  );
}
