import { existsSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXGroup, PBXNativeTarget, PBXVariantGroup, XcodeProject } from '@bacons/xcode';
import { listPaths, listRequiredFonts } from './project-files';

interface ReferencedFile {
  filePath: string;
  /** The object that a build phase lists: the file reference itself, or the variant group of a localized file. */
  buildObjectId: string;
}

function listReferencedFiles(group: PBXGroup | PBXVariantGroup, parentDirectory: string): ReferencedFile[] {
  // The Pods directory exists only after `pod install`.
  if (group.props.path === 'Pods') return [];

  const directory = path.join(parentDirectory, group.props.path ?? '');
  return group.props.children.flatMap((child: unknown) => {
    if (PBXGroup.is(child) || PBXVariantGroup.is(child)) return listReferencedFiles(child, directory);
    if (!PBXFileReference.is(child) || child.props.sourceTree !== '<group>') return [];
    return {
      filePath: path.join(directory, child.props.path ?? ''),
      buildObjectId: PBXVariantGroup.is(group) ? group.uuid : child.uuid,
    };
  });
}

function listBuildObjectIds(project: XcodeProject): (string | undefined)[] {
  return project.rootObject.props.targets
    .filter(PBXNativeTarget.is)
    .flatMap((target) => target.props.buildPhases)
    .flatMap((buildPhase) => buildPhase.props.files)
    .map((buildFile) => buildFile.props.fileRef?.uuid);
}

/** Checks that every referenced file exists, and that every source, resource and font is in a build phase. */
export function checkXcodeProject(rootDirectory: string): string[] {
  const iosDirectory = path.join(rootDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Weeknest.xcodeproj/project.pbxproj'));
  const referencedFiles = listReferencedFiles(project.rootObject.props.mainGroup, iosDirectory);
  const buildObjectIds = listBuildObjectIds(project);
  const builtPaths = referencedFiles
    .filter((file) => buildObjectIds.includes(file.buildObjectId))
    .map((file) => file.filePath);
  const requiredPaths = [
    ...listPaths(path.join(iosDirectory, 'Weeknest'), /\.(swift|storyboard|strings|xcassets|xcprivacy)$/),
    ...listRequiredFonts(rootDirectory).map((fileName) => path.join(rootDirectory, 'assets/fonts', fileName)),
  ];

  return [
    ...referencedFiles
      .filter(({ filePath }) => !existsSync(filePath))
      .map(({ filePath }) => `${path.relative(rootDirectory, filePath)} is referenced but does not exist`),
    ...requiredPaths
      .filter((filePath) => !builtPaths.includes(filePath))
      .map((filePath) => `${path.relative(rootDirectory, filePath)} is in no build phase`),
  ];
}
