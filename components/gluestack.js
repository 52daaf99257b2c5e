// Imported by path and by name, so that each is built on first use: the package's index builds all fifty at once.
export {
    AlertDialog,
    AlertDialogBackdrop,
    AlertDialogContent,
} from '@gluestack-ui/themed/build/components/AlertDialog';
export { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
