import { deferred } from '@/components/deferred';

export default deferred(() => import('@/features/history/history-screen'));
