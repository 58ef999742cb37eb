import { listMissingMembers, readContracts } from './module-contract';
import { injectFault, readModuleFiles } from './module-files';

const files = readModuleFiles();
const contracts = readContracts(files);

function listMissingAfterFault(fileName: string, original: string, replacement: string) {
  return listMissingMembers(contracts, injectFault(files, fileName, original, replacement));
}

test('Kotlin defines every function, constant and event that TypeScript declares', () => {
  expect(listMissingMembers(contracts, files)).toEqual([]);
});

describe('the check reports', () => {
  test('a misspelled function', () => {
    expect(listMissingAfterFault('AttuneHomeModule.kt', '"showAlert"', '"showAlarm"')).toEqual([
      'AttuneHome: AsyncFunction showAlert/2',
    ]);
  });

  test('a function with a missing parameter', () => {
    expect(listMissingAfterFault('AttuneHomeModule.kt', ', body: String', '')).toEqual([
      'AttuneHome: AsyncFunction showAlert/2',
    ]);
  });

  test('a synchronous function that TypeScript expects to return a promise', () => {
    expect(
      listMissingAfterFault(
        'AttuneHomeModule.kt',
        'AsyncFunction("showAlert")',
        'Function("showAlert")',
      ),
    ).toEqual(['AttuneHome: AsyncFunction showAlert/2']);
  });

  test('a misspelled event', () => {
    expect(listMissingAfterFault('AttuneHomeModule.kt', '"onLaunch"', '"onOpen"')).toEqual([
      'AttuneHome: Event onLaunch',
    ]);
  });

  test('a module with another name', () => {
    expect(listMissingAfterFault('AttuneHomeModule.kt', '"AttuneHome"', '"Home"')).toEqual([
      'AttuneHome',
    ]);
  });

  test('a module that is not registered', () => {
    expect(listMissingAfterFault('expo-module.config.json', 'AttuneHomeModule', 'Other')).toEqual([
      'AttuneHome',
    ]);
  });
});
