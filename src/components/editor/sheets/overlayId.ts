export type OverlayId = 'menu' | 'tiles' | 'text' | 'resize' | 'statistics';
