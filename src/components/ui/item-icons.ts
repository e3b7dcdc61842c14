// The icons that a list or the map draws once for every item.
export { default as BedDouble } from 'lucide-react-native/icons/bed-double';
export { default as Check } from 'lucide-react-native/icons/check';
export { default as ChevronRight } from 'lucide-react-native/icons/chevron-right';
export { default as Clock } from 'lucide-react-native/icons/clock';
export { default as Coffee } from 'lucide-react-native/icons/coffee';
export { default as Globe } from 'lucide-react-native/icons/globe';
export { default as HeartPulse } from 'lucide-react-native/icons/heart-pulse';
export { default as MapPin } from 'lucide-react-native/icons/map-pin';
export { default as Minus } from 'lucide-react-native/icons/minus';
export { default as Phone } from 'lucide-react-native/icons/phone';
export { default as Users } from 'lucide-react-native/icons/users';
export { default as Wrench } from 'lucide-react-native/icons/wrench';
export { default as X } from 'lucide-react-native/icons/x';
