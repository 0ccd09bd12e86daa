export { estimateTextWidth as measureText } from '@tjt/core/map/label-text';
