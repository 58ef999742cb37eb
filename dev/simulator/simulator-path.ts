export const SIMULATOR_PATH = '/simulator';
