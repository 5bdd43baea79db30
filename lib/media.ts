export type { MediaStore } from '@/domain/media/mediaStore';
