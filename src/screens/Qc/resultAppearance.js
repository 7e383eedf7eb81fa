import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';

export const APPEARANCE_BY_RESULT = {
  pass: { tone: 'success', icon: CheckIcon },
  fail: { tone: 'critical', icon: XIcon },
};
