import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Stamp from 'lucide-react-native/icons/stamp';
import Truck from 'lucide-react-native/icons/truck';
import type { Role } from '@/stores/useSessionStore';

export const ROLE_ICONS: Record<Role, LucideIcon> = { requester: HardHat, supplier: Truck, approver: Stamp };
