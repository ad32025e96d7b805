import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import IdCard from 'lucide-react-native/icons/id-card';
import Stamp from 'lucide-react-native/icons/stamp';

export const REMINDER_ICONS = {
  emiratesId: IdCard,
  residency: Stamp,
  passport: BookUser,
  salary: Banknote,
  custom: Bell,
} as const;
