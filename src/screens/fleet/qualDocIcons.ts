import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import IdCard from 'lucide-react-native/icons/id-card';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';
import type { QualDocType } from '@/services/qualDocService';

export const QUAL_DOC_ICONS: Record<QualDocType, LucideIcon> = {
  registration: FileText,
  inspection: Wrench,
  insurance: Umbrella,
  license: Award,
  safetyTraining: HardHat,
  idCard: IdCard,
};
