export { resolveJoinLink as redirectSystemPath } from '@/services/join-links';
