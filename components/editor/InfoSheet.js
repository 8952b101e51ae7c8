import PhotoDetails from '../PhotoDetails';
import Sheet from '../Sheet';
import OriginalActions from './OriginalActions';

export default function InfoSheet({ photo, onClose }) {
  return (
    <Sheet title={photo.name} footer={<OriginalActions photo={photo} />} onClose={onClose}>
      <PhotoDetails photo={photo} />
    </Sheet>
  );
}
