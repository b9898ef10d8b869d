import { deferred } from '@/components/deferred';

export default deferred(() => import('@/features/fertilizers/editor-screen'));
