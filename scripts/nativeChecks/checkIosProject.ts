import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';

import { version } from '../../apps/mobile/package.json';
import { assertPathExists, assertSameItems, assertWellFormedXml } from './assertions';
import { APP_DIRECTORY, findFiles, listFontFileNames, listLanguages } from './paths';

const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');
const TARGET_DIRECTORY = path.join(IOS_DIRECTORY, 'Smultron');
const PROJECT_PATH = path.join(IOS_DIRECTORY, 'Smultron.xcodeproj/project.pbxproj');

const OBJECT_ID = /\b[0-9A-F]{24}\b/g;
const STRINGS_ENTRY = /^"(\w+)" = "[^"]+";$/gm;

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, string>;
}

type ProjectObjects = Record<string, ProjectObject>;

function readProjectObjects(): ProjectObjects {
  const source = readFileSync(PROJECT_PATH, 'utf8');
  const objects = parseXcodeProject(source).objects as ProjectObjects;

  for (const [objectId] of source.matchAll(OBJECT_ID)) {
    assert(objectId in objects, `project.pbxproj names the undefined object ${objectId}.`);
  }
  return objects;
}

function checkProjectPaths(objects: ProjectObjects): void {
  for (const { isa, sourceTree, path: filePath = '' } of Object.values(objects)) {
    // `pod install` generates the .xcconfig files.
    if (isa === 'PBXFileReference' && sourceTree === '<group>' && !filePath.endsWith('.xcconfig')) {
      assertPathExists(path.join(IOS_DIRECTORY, filePath), 'project.pbxproj');
    }
  }
}

function listBuildPhaseFiles(objects: ProjectObjects, phaseType: string): string[] {
  const phase = Object.values(objects).find(({ isa }) => isa === phaseType);

  return (phase?.files ?? []).map((id) => objects[objects[id]?.fileRef ?? '']?.name ?? id);
}

function checkBuildPhases(objects: ProjectObjects): void {
  const swiftFiles = findFiles(TARGET_DIRECTORY, /\.swift$/).map((file) => path.basename(file));

  assertSameItems('Sources', listBuildPhaseFiles(objects, 'PBXSourcesBuildPhase'), swiftFiles);
  assertSameItems('Resources', listBuildPhaseFiles(objects, 'PBXResourcesBuildPhase'), [
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    ...listFontFileNames(),
  ]);
}

function checkBuildSettings(objects: ProjectObjects): void {
  const targetSettings = Object.values(objects)
    .map(({ buildSettings = {} }) => buildSettings)
    .filter((settings) => 'INFOPLIST_FILE' in settings);

  for (const { MARKETING_VERSION, INFOPLIST_FILE, CODE_SIGN_ENTITLEMENTS } of targetSettings) {
    assert(
      MARKETING_VERSION === version,
      `MARKETING_VERSION is ${MARKETING_VERSION}, but package.json has ${version}.`,
    );
    for (const filePath of [INFOPLIST_FILE, CODE_SIGN_ENTITLEMENTS]) {
      assertPathExists(path.join(IOS_DIRECTORY, filePath ?? ''), 'project.pbxproj');
    }
  }
}

function readPlist(filePath: string): Record<string, unknown> {
  return parsePlist(readFileSync(filePath, 'utf8')) as Record<string, unknown>;
}

function checkInfoPlist(): void {
  const info = readPlist(path.join(TARGET_DIRECTORY, 'Info.plist'));
  const transportSecurity = info.NSAppTransportSecurity as Record<string, boolean>;
  const permissionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

  assertSameItems('UIAppFonts', info.UIAppFonts as string[], listFontFileNames());
  assertSameItems('CFBundleLocalizations', info.CFBundleLocalizations as string[], listLanguages());
  assert(info.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest.');
  assert(!transportSecurity.NSAllowsArbitraryLoads, 'NSAllowsArbitraryLoads must be false.');

  for (const language of listLanguages()) {
    const stringsPath = path.join(TARGET_DIRECTORY, `${language}.lproj/InfoPlist.strings`);
    const entries = [...readFileSync(stringsPath, 'utf8').matchAll(STRINGS_ENTRY)];
    const translatedKeys = entries.map(([, key]) => String(key));

    assertSameItems(stringsPath, translatedKeys, permissionKeys);
  }
}

async function checkAssetCatalogue(): Promise<void> {
  for (const contentsPath of findFiles(TARGET_DIRECTORY, /set\/Contents\.json$/)) {
    for (const { filename } of JSON.parse(readFileSync(contentsPath, 'utf8')).images) {
      assertPathExists(path.join(path.dirname(contentsPath), filename), contentsPath);
    }
  }

  const iconPath = path.join(TARGET_DIRECTORY, 'Images.xcassets/AppIcon.appiconset/light.png');
  const { hasAlpha } = await sharp(iconPath).metadata();
  assert(!hasAlpha, `${iconPath} has an alpha channel, which the App Store rejects.`);
}

export async function checkIosProject(): Promise<string> {
  const plists = findFiles(TARGET_DIRECTORY, /\.(plist|xcprivacy|entitlements)$/);
  const storyboards = findFiles(TARGET_DIRECTORY, /\.storyboard$/);
  const schemes = findFiles(path.dirname(PROJECT_PATH), /\.xcscheme$/);
  [...plists, ...storyboards, ...schemes].forEach(assertWellFormedXml);
  plists.forEach(readPlist);

  const objects = readProjectObjects();
  checkProjectPaths(objects);
  checkBuildPhases(objects);
  checkBuildSettings(objects);
  checkInfoPlist();
  await checkAssetCatalogue();

  return `${plists.length} property lists, ${Object.keys(objects).length} project objects`;
}
