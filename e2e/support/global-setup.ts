// Without this, the first test's timeout would include the build.
export { buildBundle as default } from '../../dev/build-bundle';
