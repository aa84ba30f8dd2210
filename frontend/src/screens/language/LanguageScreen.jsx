import { goBack } from '../../common/navigation';
import { LanguagePicker } from '../../features/preferences/components/LanguagePicker';

export function LanguageScreen() {
  return <LanguagePicker onClose={goBack} />;
}
