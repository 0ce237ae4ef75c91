// three's CommonJS entry, which @react-three/fiber requires on a phone, reports its deprecation
// through `process.emitWarning`. React Native does not define that function.
process.emitWarning ??= () => {};
