import { File } from 'expo-file-system';

export const pickedBytes = ({ uri }) => new File(uri).bytes();
