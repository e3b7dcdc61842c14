import { createManagerRoute } from '@/components/manage/create-manager-route';

export default createManagerRoute('OutlineScreen', 'admin');
