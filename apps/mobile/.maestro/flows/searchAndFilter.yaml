appId: app.smultron
name: Search for a town and filter the places near it
---
- runFlow: ../subflows/signIn.yaml
- tapOn: Popular
- assertVisible: .* places, most popular first
- tapOn: Search a town or place
- inputText: Visby
- tapOn:
    id: town-result
- assertVisible: .* places within 50 km of Visby
- tapOn: Dog
- tapOn:
    id: place-row
- scrollUntilVisible:
    element: Dog-friendly
