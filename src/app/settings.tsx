import { deferred } from '@/components/deferred';

export default deferred(() => import('@/features/settings/settings-screen'));
