appId: app.smultron
name: A session survives a restart and ends with sign-out
---
- runFlow: ../subflows/signIn.yaml
- launchApp
- assertVisible: Search a town or place
- runFlow:
    file: ../subflows/openTab.yaml
    env:
      TAB: Settings
- scrollUntilVisible:
    element: Sign out
    centerElement: true
- tapOn: Sign out
- tapOn:
    text: Sign out
    below: Sign out\?
- assertVisible: Send me a link
- launchApp
- assertVisible: Send me a link
