// The same icons as plain SVG elements, without react-native-svg's wrappers.
export { default as BedDouble } from 'lucide-react/icons/bed-double';
export { default as Check } from 'lucide-react/icons/check';
export { default as ChevronRight } from 'lucide-react/icons/chevron-right';
export { default as Clock } from 'lucide-react/icons/clock';
export { default as Coffee } from 'lucide-react/icons/coffee';
export { default as Globe } from 'lucide-react/icons/globe';
export { default as HeartPulse } from 'lucide-react/icons/heart-pulse';
export { default as MapPin } from 'lucide-react/icons/map-pin';
export { default as Minus } from 'lucide-react/icons/minus';
export { default as Phone } from 'lucide-react/icons/phone';
export { default as Users } from 'lucide-react/icons/users';
export { default as Wrench } from 'lucide-react/icons/wrench';
export { default as X } from 'lucide-react/icons/x';
