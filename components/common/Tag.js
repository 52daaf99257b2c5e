import { radii, space, tones } from '../../utils/tokens';
import { Copy } from './Copy';
import { stylesFrom } from './stylesFrom';

export const Tag = ({ label, tone = 'info' }) => (
    <Copy variant="micro" style={tags[tone]}>
        {label}
    </Copy>
);

const tags = stylesFrom(tones, ({ ink, fill }) => ({
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
    overflow: 'hidden',
    color: ink,
    backgroundColor: fill,
}));
