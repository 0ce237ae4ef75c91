import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { DatePickerMode } from '@/adapters/datePicker';

export const MODE_ICONS: Record<DatePickerMode, LucideIcon> = { date: CalendarDays, time: Clock };
