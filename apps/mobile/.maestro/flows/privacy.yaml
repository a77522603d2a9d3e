appId: app.smultron
name: Read the privacy policy and download the account's data
---
- runFlow: ../subflows/signIn.yaml
- runFlow:
    file: ../subflows/openTab.yaml
    env:
      TAB: Settings
- scrollUntilVisible:
    element: Privacy & data
    centerElement: true
- tapOn: Privacy & data
- tapOn: Privacy policy
- scrollUntilVisible:
    element: .*Mapbox.*
- tapOn: Back
- tapOn: Download my data.*
# The system's share sheet shows the file's name.
- assertVisible: smultron-data(\.json)?
