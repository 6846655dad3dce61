import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readText } from './projectFiles';

const { objects, rootObject } = parse(readText('ios/CareHabit.xcodeproj/project.pbxproj'));

export const project = objects[rootObject];

export function getObject(id) {
  return objects[id];
}

export function getTarget(targetName) {
  return project.targets.map(getObject).find((target) => target.name === targetName);
}

export function getBuildPhase(targetName, isa) {
  return getTarget(targetName)
    .buildPhases.map(getObject)
    .find((phase) => phase.isa === isa);
}

function getOwnBuildSettings(owner, configurationName) {
  const configurations = getObject(owner.buildConfigurationList).buildConfigurations.map(getObject);
  return configurations.find(({ name }) => name === configurationName).buildSettings;
}

/** Returns the target's build settings, including those inherited from the project. */
export function getBuildSettings(targetName, configurationName) {
  return {
    ...getOwnBuildSettings(project, configurationName),
    ...getOwnBuildSettings(getTarget(targetName), configurationName),
  };
}

function resolvePath(id) {
  const parentId = Object.keys(objects).find((key) => objects[key].children?.includes(id));
  return join(parentId ? resolvePath(parentId) : 'ios', getObject(id).path ?? '');
}

/** Returns the path of each file in a build phase. A localized file has one path per locale. */
export function listBuildPhasePaths(targetName, isa) {
  return getBuildPhase(targetName, isa)
    .files.map((buildFileId) => getObject(buildFileId).fileRef)
    .flatMap((fileId) => getObject(fileId).children ?? [fileId])
    .map(resolvePath);
}
