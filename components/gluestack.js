// Imported by path: the package's index would build all fifty of its components at start-up.
export * from '@gluestack-ui/themed/build/components/Actionsheet';
export * from '@gluestack-ui/themed/build/components/AlertDialog';
export * from '@gluestack-ui/themed/build/components/Input';
export * from '@gluestack-ui/themed/build/components/Progress';
export * from '@gluestack-ui/themed/build/components/Provider';
export * from '@gluestack-ui/themed/build/components/Spinner';
