export const PHYSICAL_STATES = ['solid', 'powder', 'sludge', 'viscous', 'liquid', 'gas'];
